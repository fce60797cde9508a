import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNeutral, NEUTRAL_EFFECTS, type EffectSettings } from '../../audio/effectSettings';
import { usePreference } from '../../takes/hooks';
import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';

interface Props {
  effects: EffectSettings;
  onChange(effects: EffectSettings): void;
  onSave(): void;
}

export function EffectsButtons({ effects, onChange, onSave }: Props) {
  const { t } = useTranslation();
  const lastEffects = usePreference('lastEffects');
  const isOff = isNeutral(effects);
  return (
    <View style={styles.row}>
      {isOff ? (
        <Button
          testID="effects-last"
          size="small"
          label={t('result.lastUsed')}
          disabled={isNeutral(lastEffects)}
          onPress={() => onChange(lastEffects)}
        />
      ) : (
        <Button
          testID="effects-reset"
          size="small"
          label={t('result.reset')}
          onPress={() => onChange(NEUTRAL_EFFECTS)}
        />
      )}
      <Button
        testID="save-effects"
        size="small"
        variant={isOff ? 'soft' : 'solid'}
        icon={Sparkles}
        label={t('result.saveWithEffects')}
        disabled={isOff}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  save: { flexGrow: 1 },
});
