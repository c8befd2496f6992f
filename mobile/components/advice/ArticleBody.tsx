import type { ArticleBlock, ArticleSpan } from '@sentier/core/api/advice';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { explain } from '../../lib/api/explain';
import { showToast } from '../../lib/prompts/toast';
import { corner, palette, space, typeface } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';

function Span({ text, strong, href }: ArticleSpan): ReactElement {
  const open = href ? () => openURL(href).catch((error) => showToast({ text: explain(error) })) : undefined;
  return (
    <Text role={open && 'link'} onPress={open} style={[strong && styles.strong, open && styles.link]}>
      {text}
    </Text>
  );
}

function Block({ block }: { block: ArticleBlock }): ReactElement {
  if (block.type === 'image') {
    return (
      <Image
        source={block.dataUrl}
        accessible
        accessibilityLabel={block.alt}
        style={[styles.image, { aspectRatio: block.width / block.height }]}
      />
    );
  }
  const spans = block.spans.map((span, i) => <Span key={i} {...span} />);
  if (block.type !== 'item')
    return block.type === 'heading' ? <Heading>{spans}</Heading> : <AppText>{spans}</AppText>;
  return (
    <View style={styles.item}>
      <AppText strong tone="action">
        {block.marker}
      </AppText>
      <AppText style={styles.itemText}>{spans}</AppText>
    </View>
  );
}

export function ArticleBody({ blocks }: { blocks: ArticleBlock[] }): ReactElement[] {
  return blocks.map((block, i) => <Block key={i} block={block} />);
}

const styles = StyleSheet.create({
  strong: { fontFamily: typeface.strong },
  link: { color: palette.link, textDecorationLine: 'underline' },
  image: { width: '100%', borderRadius: corner.card },
  item: { flexDirection: 'row', gap: space.sm },
  itemText: { flex: 1 },
});
