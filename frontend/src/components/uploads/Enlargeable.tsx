import { useTheme } from '@batente/ui';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';

const ZOOM = 2.5;

interface Photo {
  name: string;
  uri: string;
}

/** Fills its parent. When it grows past that, it scrolls both ways, starting from its middle. */
function PannablePhoto({ name, uri, scale, turns }: Photo & { scale: number; turns: number }): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const [width, height] = [frame.width * scale, frame.height * scale];
  const unturned = turns % 2 === 0 ? { width, height } : { width: height, height: width };
  return (
    <ScrollView
      ref={down}
      style={styles.fill}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      onContentSizeChange={() => down.current?.scrollTo({ y: (height - frame.height) / 2, animated: false })}
    >
      <ScrollView
        ref={across}
        horizontal
        tabIndex={0}
        onContentSizeChange={() =>
          across.current?.scrollTo({ x: (width - frame.width) / 2, animated: false })
        }
      >
        <View style={[styles.centred, { width, height }]}>
          <Image
            aria-label={name}
            source={{ uri }}
            resizeMode="contain"
            style={[unturned, { transform: [{ rotate: `${turns * 90}deg` }] }]}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

function FullScreenPhoto({ name, uri, onClose }: Photo & { onClose(): void }): ReactNode {
  const { t } = useTranslation(['uploads', 'common']);
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const [turns, setTurns] = useState(0);
  return (
    <Modal statusBarTranslucent aria-label={name} onRequestClose={onClose}>
      <View
        style={[styles.fill, { backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom }]}
      >
        <View style={styles.bar}>
          <Text variant="titleMedium" numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <IconButton icon="rotate-right" label={t('rotate')} onPress={() => setTurns((turns + 1) % 4)} />
          <IconButton
            icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(zoomed ? 'zoomOut' : 'zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
        </View>
        <PannablePhoto name={name} uri={uri} scale={zoomed ? ZOOM : 1} turns={turns} />
      </View>
    </Modal>
  );
}

/** Makes a small picture of a photo open it on the whole screen. */
export function Enlargeable({ children, ...photo }: Photo & { children: ReactNode }): ReactNode {
  const { t } = useTranslation('uploads');
  const [open, setOpen] = useState(false);
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={t('enlarge', { name: photo.name })}
        borderless
        onPress={() => setOpen(true)}
        style={styles.small}
      >
        {children}
      </TouchableRipple>
      {open && <FullScreenPhoto {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8, paddingLeft: 16 },
  centred: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  small: { borderRadius: 8 },
});
