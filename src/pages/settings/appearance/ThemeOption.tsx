import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {CheckMark} from '@sotto/components/common/CheckMark';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {
  createThemedStyles,
  radii,
  spacing,
  type ThemePreference,
  useTheme,
} from '@sotto/lib/themes';
import {themeColors} from '@sotto/lib/themes/colors';

import {ThemePreview} from './ThemePreview';

interface ThemeOptionProps {
  preference: ThemePreference;
}

export function ThemeOption({preference}: ThemeOptionProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const label = t(`appearance.themes.${preference}`);
  const isSelected = preference === theme.preference;
  const isSystem = preference === 'system';

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => theme.setPreference(preference)}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <View aria-hidden style={styles.preview}>
        <ThemePreview colors={themeColors[isSystem ? 'light' : preference]} />
        {isSystem && (
          <View style={styles.rightHalf}>
            <View style={styles.clippedPreview}>
              <ThemePreview colors={themeColors.dark} />
            </View>
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <CheckMark isChecked={isSelected} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedOption: {borderColor: colors.accentText},
  preview: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 13,
  },
  rightHalf: {position: 'absolute', right: 0, width: '50%', overflow: 'hidden'},
  clippedPreview: {width: '200%', alignSelf: 'flex-end'},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 6,
    paddingTop: spacing.md,
  },
}));
