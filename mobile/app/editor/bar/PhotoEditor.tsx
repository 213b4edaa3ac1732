import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { translate } from '../../../lib/i18n';
import { spacing } from '../../../lib/theme';
import { URL_INPUT_PROPS } from '../form/inputOptions';
import { UrlPreview } from '../form/UrlPreview';

interface PhotoEditorProps {
  url: string;
  index: number;
  photoCount: number;
  errorMessage: string | undefined;
  onChangeUrl: (url: string) => void;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function PhotoEditor({
  url,
  index,
  photoCount,
  errorMessage,
  onChangeUrl,
  onMove,
  onRemove,
}: PhotoEditorProps): ReactNode {
  const position = index + 1;
  return (
    <Card style={styles.card}>
      <View style={styles.toolbar}>
        <View style={styles.preview}>
          <UrlPreview urlText={url} />
        </View>
        <IconButton
          icon={ArrowUp}
          accessibilityLabel={translate('editor.bars.photos.moveUp', { position })}
          isDisabled={position === 1}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          accessibilityLabel={translate('editor.bars.photos.moveDown', { position })}
          isDisabled={position === photoCount}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={X}
          accessibilityLabel={translate('editor.bars.photos.remove', { position })}
          onPress={onRemove}
        />
      </View>
      <TextField
        label={translate('editor.bars.photos.link', { position })}
        value={url}
        errorMessage={errorMessage}
        onChangeText={onChangeUrl}
        {...URL_INPUT_PROPS}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.xs, padding: 14 },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  preview: { flex: 1 },
});
