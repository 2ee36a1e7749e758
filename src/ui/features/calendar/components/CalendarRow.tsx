import { AppText } from '@ui/shared/components/AppText';
import { ErrorBanner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { ListRow, type RowContentProps } from '@ui/shared/components/ListRow';
import { Sheet } from '@ui/shared/components/Sheet';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSharing } from '@ui/shared/hooks/useSharing';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** A row that offers a squad's calendar feed, to subscribe to or to share. */
export function CalendarRow({
  squadId,
  ...content
}: RowContentProps & { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useRuntime().services;
  const sheet = useDisclosure();
  const feedUrl = `${apiUrl}/squads/${squadId}/calendar.ics`;
  const [hasFailed, setHasFailed] = useState(false);
  const { openUrl, shareText } = useSharing(() => setHasFailed(true));
  return (
    <>
      <ListRow {...content} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet
          title={t('calendar.title')}
          onClose={sheet.close}
          footer={
            <>
              <Button
                label={t('calendar.subscribe')}
                icon="calendar-sync"
                onPress={() => openUrl(feedUrl.replace(/^https?/, 'webcal'))}
              />
              <Button
                label={t('calendar.shareLink')}
                icon="share-variant"
                variant="tonal"
                onPress={() => shareText(feedUrl)}
              />
            </>
          }
        >
          {hasFailed && <ErrorBanner message={t('errors.no_app')} />}
          <AppText color="textSecondary">{t('calendar.explanation')}</AppText>
          <AppText variant="caption">{t('calendar.googleHint')}</AppText>
        </Sheet>
      )}
    </>
  );
}
