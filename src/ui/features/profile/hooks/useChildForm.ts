import type { Child } from '@apiTypes';
import { useCreateChildMutation, useUpdateChildMutation } from '@data/api/childrenApi';
import { zodResolver } from '@hookform/resolvers/zod';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { nameRule } from '@ui/shared/forms/fieldRules';
import { type Action, useAction } from '@ui/shared/hooks/useAction';
import { useNow } from '@ui/shared/hooks/useNow';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

const MAX_CHILD_AGE = 18;

interface ChildValues {
  name: string;
  birthYear: string;
  squadIds: string[];
}

interface ChildForm {
  control: Control<ChildValues>;
  isDirty: boolean;
  submission: Action<[]>;
}

/** The form that edits `child`, or adds a child when there is none. */
export function useChildForm(child: Child | undefined): ChildForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createChild] = useCreateChildMutation();
  const [updateChild] = useUpdateChildMutation();
  const lastYear = new Date(useNow()).getUTCFullYear();
  const firstYear = lastYear - MAX_CHILD_AGE;
  const isValidYear = (year: number): boolean =>
    year === child?.birthYear || (Number.isInteger(year) && year >= firstYear && year <= lastYear);
  const schema = z.object({
    name: nameRule,
    birthYear: z
      .string()
      .check(
        z.refine(
          text => isValidYear(Number(text)),
          t('profile.children.birthYearInvalid', { firstYear, lastYear }),
        ),
      ),
    squadIds: z.array(z.string()).check(z.minLength(1, t('profile.children.squadRequired'))),
  });
  const { control, handleSubmit, formState } = useForm<ChildValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: child?.name ?? '',
      birthYear: String(child?.birthYear ?? ''),
      squadIds: child?.squadIds ?? [],
    },
  });
  const submission = useAction<[]>(
    handleSubmit(async values => {
      const request = { ...values, birthYear: Number(values.birthYear) };
      await (child ? updateChild({ ...request, id: child.id }) : createChild(request)).unwrap();
      navigation.goBack();
    }),
  );
  return { control, isDirty: formState.isDirty, submission };
}
