import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { radius, space, TOUCH_TARGET, useTheme } from '../../ui/theme';

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: theme.fill }]}>
      <Icon icon={Search} size={18} color={theme.muted} />
      <TextInput
        testID="library-search"
        role="searchbox"
        aria-label={t('library.search')}
        placeholder={t('library.search')}
        placeholderTextColor={theme.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          { color: theme.text, textAlign: i18n.dir() === 'rtl' ? 'right' : 'left' },
        ]}
      />
      {value ? (
        <IconButton icon={X} label={t('library.clearSearch')} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.md,
    borderRadius: radius.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    fontSize: 16,
  },
});
