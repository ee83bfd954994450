import { useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';

const ZOOM = 2.5;

interface Photo {
  name: string;
  uri: string;
}

function FullScreenPhoto({ name, uri, onClose }: Photo & { onClose(): void }): ReactNode {
  const { t } = useTranslation(['uploads', 'common']);
  const { colors } = useTheme();
  const [zoomed, setZoomed] = useState(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = zoomed ? ZOOM : 1;
  return (
    <Modal aria-label={name} onRequestClose={onClose}>
      <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
        <View style={styles.bar}>
          <Text variant="titleMedium" numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <IconButton
            icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(zoomed ? 'zoomOut' : 'zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
        </View>
        <ScrollView style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          <ScrollView horizontal tabIndex={0}>
            <Image
              aria-label={name}
              source={{ uri }}
              resizeMode="contain"
              style={{ width: frame.width * scale, height: frame.height * scale }}
            />
          </ScrollView>
        </ScrollView>
      </SafeAreaView>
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
  small: { borderRadius: 8 },
});
