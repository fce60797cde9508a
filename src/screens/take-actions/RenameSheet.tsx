import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toAppError } from '../../core/errors';
import { errorText } from '../../i18n/format';
import { renameTake } from '../../takes/library';
import { limitName } from '../../takes/naming';
import type { Take } from '../../takes/take';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';

export function RenameSheet({ take, onClose }: { take: Take; onClose(): void }) {
  const { t } = useTranslation();
  const [name, setName] = useState(take.name);
  const [error, setError] = useState<string | null>(null);
  const save = () =>
    renameTake(take.id, name).then(onClose, (cause) => setError(errorText(toAppError(cause))));
  return (
    <Sheet
      visible
      title={t('actions.rename')}
      onRequestClose={onClose}
      ignoresTapOutside={name !== take.name}
    >
      <TextField
        testID="rename-input"
        label={t('actions.name')}
        value={name}
        onChangeText={(text) => setName(limitName(text.trimStart()))}
        onSubmitEditing={save}
        submitBehavior="submit"
        error={error}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <View style={styles.buttons}>
        <Button label={t('common.cancel')} onPress={onClose} style={styles.button} />
        <Button
          testID="rename-save"
          variant="solid"
          label={t('actions.save')}
          onPress={save}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
