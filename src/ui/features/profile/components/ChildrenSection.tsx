import type { Child, User } from '@apiTypes';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { Avatar } from '@ui/shared/components/Avatar';
import { ListGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ChildrenSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isApproved = user.membership?.status === 'approved';
  if (!isApproved && user.children.length === 0) {
    return null;
  }
  const describeChild = ({ birthYear, squadIds }: Child): string =>
    [
      t('profile.children.born', { birthYear }),
      ...user.squads.filter(({ id }) => squadIds.includes(id)).map(({ name }) => name),
    ].join(' · ');
  return (
    <>
      <SectionHeading title={t('profile.children.title')} />
      <ListGroup>
        {user.children.map(child => (
          <ListRow
            key={child.id}
            leading={<Avatar name={child.name} />}
            title={child.name}
            subtitle={describeChild(child)}
            onPress={() => navigation.navigate('Child', { childId: child.id })}
          />
        ))}
        {isApproved && (
          <ListRow
            icon="plus-circle-outline"
            title={t('profile.children.add')}
            onPress={() => navigation.navigate('Child')}
          />
        )}
      </ListGroup>
    </>
  );
}
