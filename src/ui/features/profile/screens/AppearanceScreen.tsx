import { preferencesChanged, type TextSize, type ThemeMode } from '@data/store/preferencesSlice';
import { AppText } from '@ui/shared/components/AppText';
import { OptionList } from '@ui/shared/components/OptionPicker';
import { StackScreen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/useRuntime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const THEME_MODES: ThemeMode[] = ['system', 'light', 'dark'];
const TEXT_SIZES: TextSize[] = ['standard', 'large', 'larger', 'largest'];

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  return (
    <StackScreen title={t('profile.appearance.title')}>
      <ScrollBody>
        <SectionHeading title={t('profile.appearance.textSize')} />
        <OptionList
          title={t('profile.appearance.textSize')}
          options={TEXT_SIZES.map(value => ({
            value,
            label: t(`profile.appearance.textSizes.${value}`),
          }))}
          value={preferences.textSize}
          onChange={textSize => dispatch(preferencesChanged({ textSize }))}
        />
        <SectionHeading title={t('profile.appearance.theme')} />
        <OptionList
          title={t('profile.appearance.theme')}
          options={THEME_MODES.map(value => ({
            value,
            label: t(`profile.appearance.themes.${value}`),
          }))}
          value={preferences.themeMode}
          onChange={themeMode => dispatch(preferencesChanged({ themeMode }))}
        />
        <AppText variant="caption">{t('profile.appearance.hint')}</AppText>
      </ScrollBody>
    </StackScreen>
  );
}
