import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { usePalette } from '@src/hooks/usePalette';
import { RADIUS, SPACING } from '@src/theme/metrics';
import { FONTS, MAX_LARGE_TEXT_SCALE } from '@src/theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  query: string;
  onChangeQuery(query: string): void;
  autoFocus?: boolean;
  testID?: string;
}

export const SearchField = ({
  label,
  placeholder,
  query,
  onChangeQuery,
  autoFocus,
  testID,
}: SearchFieldProps): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
        onChangeText={onChangeQuery}
        placeholder={placeholder}
        placeholderTextColor={palette.textSecondary}
        style={styles.input}
        testID={testID}
        value={query}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: 14,
      paddingRight: SPACING.xs,
      borderRadius: RADIUS.button,
      backgroundColor: palette.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      padding: 0,
      color: palette.text,
      fontFamily: FONTS.medium,
      fontSize: 16,
    },
  }),
);
