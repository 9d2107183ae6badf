import { useTranslation } from 'react-i18next';
import { LANGUAGE_SETTINGS, REGIONS, THEME_MODES } from '@/domain/settings';
import { EC_SCALES, UNIT_SYSTEMS } from '@/domain/units';
import { LANGUAGE_NAMES } from '@/locales/i18n';
import { useSettingsStore } from '@/stores/settings.store';
import { SettingsChoiceRow } from './SettingsChoiceRow';
import { SettingsGroup } from './SettingsGroup';

export function PreferenceSettings() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <SettingsGroup title={t('settings.preferences')}>
      <SettingsChoiceRow
        icon="language-outline"
        tone="primary"
        title={t('settings.language.title')}
        options={LANGUAGE_SETTINGS}
        value={settings.language}
        getLabel={option =>
          option === 'system'
            ? t('settings.language.system')
            : LANGUAGE_NAMES[option]
        }
        onChange={language => useSettingsStore.setState({ language })}
      />
      <SettingsChoiceRow
        icon="resize-outline"
        tone="blue"
        title={t('settings.units.title')}
        options={UNIT_SYSTEMS}
        value={settings.unitSystem}
        getLabel={option => t(`settings.units.labels.${option}`)}
        getHint={option => t(`settings.units.hints.${option}`)}
        onChange={unitSystem => useSettingsStore.setState({ unitSystem })}
      />
      <SettingsChoiceRow
        icon="flask-outline"
        tone="green"
        title={t('settings.ecScale.title')}
        description={t('settings.ecScale.description')}
        options={EC_SCALES}
        value={settings.ecScale}
        getLabel={option => t(`settings.ecScale.labels.${option}`)}
        getHint={option => t(`settings.ecScale.hints.${option}`)}
        onChange={ecScale => useSettingsStore.setState({ ecScale })}
      />
      <SettingsChoiceRow
        icon="moon-outline"
        tone="violet"
        title={t('settings.theme.title')}
        options={THEME_MODES}
        value={settings.themeMode}
        getLabel={option => t(`settings.theme.labels.${option}`)}
        onChange={themeMode => useSettingsStore.setState({ themeMode })}
      />
      <SettingsChoiceRow
        icon="earth-outline"
        tone="amber"
        title={t('settings.region.title')}
        description={t('settings.region.description')}
        options={REGIONS}
        value={settings.region}
        getLabel={option => t(`settings.region.labels.${option ?? 'none'}`)}
        onChange={region => useSettingsStore.setState({ region })}
      />
    </SettingsGroup>
  );
}
