import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isRecording: boolean;
}

export function RecordButton({ label, isRecording, ...props }: Props) {
  const { vivid, soft } = useTheme().reversed;
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.ring, { borderColor: vivid, backgroundColor: soft }]}
    >
      <View style={[isRecording ? styles.stop : styles.record, { backgroundColor: vivid }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 112,
    height: 112,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.full,
  },
  record: { width: 92, height: 92, borderRadius: radius.full },
  stop: { width: 42, height: 42, borderRadius: radius.sm },
});
