import type { LucideIcon } from 'lucide-react-native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { observable } from '../core/observable';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { space } from './theme';

interface Question<Answer extends string> {
  title: string;
  message?: string;
  choices: readonly { value: Answer; label: string; icon?: LucideIcon; destructive?: boolean }[];
  /** The way out, which answers null. "Cancel" unless given. */
  dismissLabel?: string;
}

interface OpenQuestion extends Question<string> {
  resolve(answer: string | null): void;
  /** Set while iOS takes the sheet away. */
  answer?: string | null;
}

const queue = observable<OpenQuestion[]>([]);

/** Asks in a sheet, whose buttons have the test ids `dialog-<value>` and `dialog-dismiss`. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = { ...question, resolve: (answer) => resolve(answer as Answer) };
    queue.set([...queue.get(), open]);
  });
}

function settle(answer: string | null) {
  const [question, ...waiting] = queue.get();
  queue.set(waiting);
  question?.resolve(answer);
}

function choose(answer: string | null) {
  const [question, ...waiting] = queue.get();
  // iOS shows nothing else, the share sheet included, until this one has gone.
  if (Platform.OS === 'ios') queue.set([{ ...question, answer }, ...waiting]);
  else settle(answer);
}

export function DialogHost() {
  const { t } = useTranslation();
  const [question] = useSyncExternalStore(queue.subscribe, queue.get);
  if (!question) return null;
  const { title, message, choices, dismissLabel, answer } = question;
  return (
    <Sheet
      title={title}
      visible={answer === undefined}
      onRequestClose={() => choose(null)}
      onDismiss={answer === undefined ? undefined : () => settle(answer)}
    >
      {message ? <Text muted>{message}</Text> : null}
      <View style={styles.choices}>
        {choices.map(({ value, label, icon, destructive }) => (
          <Button
            key={value}
            testID={`dialog-${value}`}
            label={label}
            icon={icon}
            tint={destructive ? 'danger' : 'neutral'}
            onPress={() => choose(value)}
          />
        ))}
        <Button
          testID="dialog-dismiss"
          variant="plain"
          label={dismissLabel ?? t('common.cancel')}
          onPress={() => choose(null)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
