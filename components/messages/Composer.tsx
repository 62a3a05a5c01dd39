import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { Picture } from '@/components/evidence/Picture';
import { IconButton } from '@/components/ui/IconButton';
import { GROWING } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { radius, space, TOUCH } from '@/constants/theme';
import type { Conversation } from '@/domain/message';
import { useComposer } from '@/hooks/composer';
import { makeStyles, useTheme } from '@/hooks/theme';

export function Composer({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { text, photoUri, problem, canSend, type, pickPhoto, removePhoto, send } = useComposer(conversation.id);
  const [focused, setFocused] = useState(false);

  // Only a browser reports the Shift key. On a phone, Return starts a new line.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {photoUri && (
        <View style={styles.attachment}>
          <View style={styles.photo}>
            <Picture uri={photoUri} label="Photo to send" />
          </View>
          <Text variant="meta" style={styles.note}>
            A photo sent in a chat is not evidence.
          </Text>
          <IconButton icon="close" label="Remove photo" variant="plain" onPress={removePhoto} />
        </View>
      )}
      {problem && (
        <Text role="alert" variant="meta" color="danger">
          {problem}
        </Text>
      )}
      <View style={styles.bar}>
        <IconButton icon="image-outline" label="Add photo" tone="messaging" round onPress={pickPhoto} />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          multiline
          value={text}
          onChangeText={type}
          onKeyPress={sendOnEnter}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.field, GROWING, focused && styles.focused]}
        />
        <IconButton icon="send" label="Send" variant="primary" disabled={!canSend} onPress={send} />
      </View>
    </>
  );
}

const useStyles = makeStyles((t) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    ...t.type.field,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    maxHeight: TOUCH * 3,
    lineHeight: 22,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: TOUCH / 2,
    borderColor: t.colors.fieldEdge,
    backgroundColor: t.colors.field,
    color: t.colors.title,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: t.colors.focus, boxShadow: `0 0 0 1px ${t.colors.focus}` },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 56, height: 56, borderRadius: radius.input, overflow: 'hidden' },
  note: { flex: 1 },
}));
