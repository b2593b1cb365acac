import { useState, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../types';
import { PhotoPage, type PageSize } from './PhotoPage';

interface PhotoPagerProps {
  ref: Ref<FlatList<Photo>>;
  photos: readonly Photo[];
  index: number;
  isZoomed: boolean;
  onIndexChange(index: number): void;
}

/** Pages through photos sideways, and loads only the neighbours of the current one. */
export function PhotoPager({
  ref,
  photos,
  index,
  isZoomed,
  onIndexChange,
}: PhotoPagerProps) {
  const [size, setSize] = useState<PageSize | null>(null);
  return (
    <View
      testID="photo-pager"
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && size.width > 0 && (
        <FlatList
          key={size.width}
          ref={ref}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, pageIndex) => ({
            index: pageIndex,
            length: size.width,
            offset: size.width * pageIndex,
          })}
          onScroll={({ nativeEvent }) =>
            onIndexChange(Math.round(nativeEvent.contentOffset.x / size.width))
          }
          renderItem={page => (
            <PhotoPage
              photo={page.item}
              size={size}
              isZoomed={isZoomed && page.index === index}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
