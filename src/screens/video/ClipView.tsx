import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toAppError, AppError } from '../../core/errors';
import { files } from '../../platform/files';
import type { Uri } from '../../platform/files/types';
import { useLatest } from '../../ui/useLatest';
import type { ClipControl } from './useClipControl';

const TIME_UPDATE_SECONDS = 0.03;

interface Props {
  uri: Uri;
  control: ClipControl;
  /** The other side waits behind, loaded, so that the toggle is instant. */
  isActive: boolean;
  endMs: number;
  onError(error: AppError): void;
}

/** Makes the player follow the control, and the control follow the player. Returns how to stop. */
function bind(player: VideoPlayer, { wish, position, pause }: ClipControl, endMs: number) {
  let seekCount = -1;
  const follow = () => {
    if (seekCount !== wish.get().seekCount) player.currentTime = position.get() / 1000;
    seekCount = wish.get().seekCount;
    if (wish.get().isPlaying) player.play();
    else player.pause();
  };
  const finish = () => {
    position.set(endMs);
    pause();
  };
  player.timeUpdateEventInterval = TIME_UPDATE_SECONDS;
  follow();
  const unsubscribe = wish.subscribe(follow);
  const subscriptions = [
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (!wish.get().isPlaying) return;
      if (currentTime * 1000 >= endMs) finish();
      else position.set(currentTime * 1000);
    }),
    player.addListener('playToEnd', finish),
  ];
  return () => {
    unsubscribe();
    subscriptions.forEach((subscription) => subscription.remove());
    try {
      player.timeUpdateEventInterval = 0;
      player.pause();
    } catch {
      // On a phone, a player whose view has gone is already released.
    }
  };
}

function LoadedClip({ url, control, isActive, endMs, onError }: Props & { url: string }) {
  const player = useVideoPlayer(url);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const onStatus = ({ status }: { status: string }) => {
      if (status === 'readyToPlay') setIsReady(true);
      if (status === 'error') onError(new AppError('PLAYBACK_FAILED'));
    };
    const subscription = player.addListener('statusChange', onStatus);
    onStatus(player);
    return () => subscription.remove();
  }, [player, onError]);
  useEffect(
    () => (isActive && isReady ? bind(player, control, endMs) : undefined),
    [player, control, isActive, isReady, endMs],
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, !isActive && styles.behind]}>
      {/* Android's default surface ignores opacity and rounded corners. */}
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        playsInline
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

export function ClipView(props: Props) {
  const { uri } = props;
  const onError = useLatest(props.onError);
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    let isWanted = true;
    const opening = files.playableUrl(uri);
    opening.then(
      (opened) => isWanted && setUrl(opened.url),
      (cause) => isWanted && onError(toAppError(cause)),
    );
    return () => {
      isWanted = false;
      opening.then(
        (opened) => opened.release(),
        () => {},
      );
    };
  }, [uri, onError]);
  return url ? <LoadedClip key={url} {...props} url={url} onError={onError} /> : null;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  behind: { opacity: 0 },
});
