import Mic from 'lucide-react-native/icons/mic';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { slicePcm, type Pcm } from '../../audio/pcm';
import { judgeAttempt, recordingLimitMs, type Attempt, type Phrase } from '../../challenge/attempt';
import { formatNumber } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { ClipCard } from './ClipCard';
import { layout } from './layout';
import { RecordingStage } from './RecordingStage';
import { Steps } from './Steps';
import { useClipRecorder } from './useClipRecorder';

const LARGE = { size: 'large', variant: 'solid', tint: 'reversed' } as const;

interface Props {
  phrase: Phrase;
  isWhole: boolean;
  onWholeChange(isWhole: boolean): void;
  onAttempt(attempt: Attempt): void;
}

/** Steps 1 and 2: hear the phrase backwards and copy it, whole or piece by piece. */
export function Imitation({ phrase, isWhole, onWholeChange, onAttempt }: Props) {
  const { t } = useTranslation();
  const parts = useMemo(
    () =>
      isWhole || phrase.pieces.length < 2
        ? [phrase.pcm]
        : phrase.pieces.map((piece) => slicePcm(phrase.pcm, piece)),
    [phrase, isWhole],
  );
  const [clips, setClips] = useState<Pcm[]>([]);
  const [index, setIndex] = useState(0);
  const [hasTried, setHasTried] = useState(false);
  const [isScoring, setIsScoring] = useState(false);
  const [heard, copy] = [parts[index], clips.at(index)];

  async function finish(all: Pcm[]) {
    setIsScoring(true);
    onAttempt(await judgeAttempt(phrase, all));
  }
  const recorder = useClipRecorder(recordingLimitMs(heard), (clip) =>
    parts.length === 1 ? finish([clip]) : setClips([...clips.slice(0, index), clip]),
  );
  const record = () => {
    setHasTried(true);
    void recorder.start();
  };
  const goTo = (next: number) => {
    setIndex(next);
    setHasTried(false);
  };
  const switchMode = () => {
    setClips([]);
    goTo(0);
    onWholeChange(!isWhole);
  };

  if (isScoring || recorder.phase) {
    const heading = (
      <Text variant="heading" centered>
        {t(isScoring ? 'challenge.scoring' : 'challenge.repeatHint')}
      </Text>
    );
    return (
      <>
        <Steps current="repeat" />
        {isScoring ? (
          <View style={layout.middle}>{heading}</View>
        ) : (
          <RecordingStage recorder={recorder}>{heading}</RecordingStage>
        )}
      </>
    );
  }

  const isLast = index === parts.length - 1;
  const label =
    parts.length > 1
      ? t('challenge.piece', { number: formatNumber(index + 1), total: formatNumber(parts.length) })
      : t('challenge.backwards');
  return (
    <>
      <Steps current={copy ? 'repeat' : 'listen'} />
      {recorder.notice}
      <View style={layout.middle}>
        {!copy && (
          <Text muted centered>
            {t('challenge.listenHint')}
          </Text>
        )}
        <ClipCard
          key={`${isWhole} ${index}`}
          testID="clip-backwards"
          isHero
          autoplay={!hasTried}
          label={label}
          pcm={heard}
          direction="reversed"
        />
        {copy && (
          <ClipCard
            testID="clip-copy"
            label={t('challenge.yourCopy')}
            pcm={copy}
            direction="original"
          />
        )}
      </View>
      {copy ? (
        <Button
          testID="challenge-next"
          {...LARGE}
          label={t(isLast ? 'challenge.flipIt' : 'challenge.nextPiece')}
          onPress={() => (isLast ? void finish(clips) : goTo(index + 1))}
        />
      ) : (
        <Button
          testID="challenge-record"
          {...LARGE}
          icon={Mic}
          label={t('challenge.repeatNow')}
          onPress={record}
        />
      )}
      <View style={layout.row}>
        {copy && (
          <Button
            testID="challenge-redo"
            variant="plain"
            icon={Mic}
            label={t('challenge.redo')}
            onPress={record}
          />
        )}
        {phrase.pieces.length > 1 && (
          <Button
            testID="challenge-mode"
            variant="plain"
            label={t(isWhole ? 'challenge.inPieces' : 'challenge.allAtOnce')}
            onPress={switchMode}
          />
        )}
      </View>
    </>
  );
}
