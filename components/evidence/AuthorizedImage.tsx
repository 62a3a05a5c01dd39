import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { Picture } from '@/components/evidence/Picture';
import { Icon } from '@/components/ui/Icon';
import { useFileUri } from '@/hooks/files';
import { makeStyles, useTheme } from '@/hooks/theme';
import type { PictureLook } from './Picture.types';

interface Props extends PictureLook {
  path: string;
  style?: StyleProp<ViewStyle>;
  /** What to show when the picture cannot be had. By default, an icon. */
  fallback?: (problem: { offline: boolean; retry(): void }) => ReactNode;
}

/** A picture that the API serves to the signed-in user. `style` gives its size. */
export function AuthorizedImage({ path, style, fallback, ...picture }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, error, isFetching, refetch } = useFileUri(path);
  const [brokenUri, setBrokenUri] = useState<string>();
  const offline = (error as { kind?: string } | null)?.kind === 'unreachable';

  function content(): ReactNode {
    if (uri && uri !== brokenUri) return <Picture {...picture} uri={uri} onError={() => setBrokenUri(uri)} />;
    if (isFetching) return <ActivityIndicator aria-label="Loading the picture" color={colors.muted} />;
    if (fallback) return fallback({ offline, retry: () => void refetch() });
    return <Icon name={offline ? 'cloud-offline-outline' : 'image-outline'} size={28} color="muted" />;
  }
  return <View style={[styles.frame, style]}>{content()}</View>;
}

const useStyles = makeStyles((t) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: t.colors.field },
}));
