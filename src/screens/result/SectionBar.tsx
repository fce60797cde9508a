import Scissors from 'lucide-react-native/icons/scissors';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPosition } from '../../i18n/format';
import { Button, IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { Section } from './useSection';
import type { Zoom } from './useZoom';

interface Props {
  section: Section;
  zoom: Zoom;
  onSaveSelection(): void;
}

export function SectionBar({ section, zoom, onSaveSelection }: Props) {
  const { t } = useTranslation();
  const [start, end] = [section.range.startMs, section.range.endMs].map(formatPosition);
  return (
    <>
      <View style={styles.row}>
        <Button
          testID="set-a"
          size="small"
          label={t('result.setA')}
          onPress={() => section.setAtPlayhead('startMs')}
          style={styles.grow}
        />
        <Button
          testID="set-b"
          size="small"
          label={t('result.setB')}
          onPress={() => section.setAtPlayhead('endMs')}
          style={styles.grow}
        />
        <View style={styles.pair}>
          <IconButton
            testID="zoom-out"
            variant="soft"
            icon={ZoomOut}
            label={t('result.zoomOut')}
            disabled={!zoom.canZoomOut}
            onPress={zoom.zoomOut}
          />
          <IconButton
            testID="zoom-in"
            variant="soft"
            icon={ZoomIn}
            label={t('result.zoomIn')}
            disabled={!zoom.canZoomIn}
            onPress={zoom.zoomIn}
          />
        </View>
      </View>
      {section.isMarked && (
        <View style={styles.row}>
          <Text testID="section" variant="caption" muted style={styles.caption}>
            {section.canLoop ? t('result.section', { start, end }) : t('result.sectionTooShort')}
          </Text>
          <View style={styles.pair}>
            <Button
              testID="save-selection"
              size="small"
              icon={Scissors}
              label={t('result.saveSelection')}
              onPress={onSaveSelection}
            />
            <IconButton
              testID="clear-section"
              variant="soft"
              icon={X}
              label={t('result.clearSection')}
              onPress={section.clear}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  pair: { flexDirection: 'row', flexShrink: 1, gap: space.sm },
  grow: { flexGrow: 1 },
  caption: { flexGrow: 1, flexBasis: 90 },
});
