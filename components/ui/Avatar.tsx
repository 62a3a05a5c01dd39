import type { ReactElement } from 'react';
import { Gradient } from './Gradient';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
  round?: boolean;
}

function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters[0] ?? '?', letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({ name, size = 48, round }: Props): ReactElement {
  return (
    <Gradient
      aria-hidden
      name="initials"
      style={{
        width: size,
        height: size,
        borderRadius: round ? size / 2 : size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        weight="bold"
        color="onColor"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.54 }}
      >
        {initials(name)}
      </Text>
    </Gradient>
  );
}
