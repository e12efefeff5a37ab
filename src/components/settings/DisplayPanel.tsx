import React from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { chooseLanguage, chooseTheme } from '../../store/thunks/preferences';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '../../types/choices';
import { Panel } from '../common/Panel';
import { SettingChoice } from './SettingChoice';

export const DisplayPanel: React.FC = () => {
  const { display } = useStrings();
  const dispatch = useAppDispatch();
  const { language, theme } = useAppSelector(state => state.preferences);

  return (
    <Panel title={display.title}>
      <SettingChoice
        label={display.language}
        value={language}
        options={LANGUAGE_CHOICES.map(value => ({
          value,
          label: display.languages[value],
        }))}
        onChange={value => dispatch(chooseLanguage(value))}
        testID="settings-language-picker"
      />
      <SettingChoice
        label={display.theme}
        value={theme}
        options={THEME_CHOICES.map(value => ({
          value,
          label: display.themes[value],
        }))}
        onChange={value => dispatch(chooseTheme(value))}
        testID="settings-theme-picker"
      />
    </Panel>
  );
};
