import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { CAPTION_CHARS, titleOf } from '@/domain/evidence';
import { countOf } from '@/domain/text';
import type { EvidenceItem } from '@/hooks/evidence';
import type { OpenTray } from '@/hooks/evidenceTray';
import { useTheme } from '@/hooks/theme';
import { Thumbnail } from './Thumbnail';

interface Props {
  tray: OpenTray;
  items: EvidenceItem[];
  /** For Enter in a caption. */
  onSubmit?: () => void;
}

/** What was added on this screen, each with its caption field, and what was refused, with the reason. */
export function TrayItems({ tray, items, onSubmit }: Props): ReactElement {
  const { colors } = useTheme();
  const [removing, setRemoving] = useState<string>();
  return (
    <>
      {tray.problems.map(({ name, message }) => (
        <Notice key={name + message} tone="danger" title={`${name} was not saved`} message={message} />
      ))}
      {tray.preparing > 0 && (
        <View role="status" style={styles.line}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="muted">Preparing {countOf(tray.preparing, 'file')}…</Text>
        </View>
      )}
      {items
        .filter(({ id }) => id in tray.held)
        .map((item) => {
          const name = titleOf({ ...item, caption: '' });
          return (
            <Card key={item.id}>
              <View style={styles.line}>
                <Thumbnail item={item} style={styles.thumbnail} />
                <View style={styles.words}>
                  <Text variant="label" numberOfLines={2}>
                    {name}
                  </Text>
                  <View role="status" style={styles.saved}>
                    <Icon name="checkmark-circle" size={16} color="success" />
                    <Text variant="meta" color="success" style={styles.words}>
                      Saved on this device
                    </Text>
                  </View>
                </View>
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${name}`}
                  variant="plain"
                  onPress={() => setRemoving(item.id)}
                />
              </View>
              <Input
                label="Caption"
                placeholder="What does it show? (optional)"
                value={tray.held[item.id]}
                maxLength={CAPTION_CHARS}
                returnKeyType={onSubmit ? 'send' : 'done'}
                onSubmitEditing={onSubmit}
                onChangeText={(caption) => tray.setCaption(item.id, caption)}
              />
            </Card>
          );
        })}
      <Dialog
        visible={removing !== undefined}
        icon="trash-outline"
        tone="danger"
        title="Remove this item?"
        message="It has not been sent, and the app keeps no other copy."
        confirmLabel="Remove"
        onCancel={() => setRemoving(undefined)}
        onConfirm={() => {
          if (removing) void tray.remove(removing);
          setRemoving(undefined);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: 76 },
  words: { flex: 1 },
  saved: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
