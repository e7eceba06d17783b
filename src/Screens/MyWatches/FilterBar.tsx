import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Searchbar } from "react-native-paper";
import { FilterChip } from "../../Components/FilterChip";
import { MIN_TOUCH_SIZE, PAGE_PADDING, useAppTheme } from "../../Components/theme";
import { countTags, type WatchFilter } from "../../Model/Collection/filterWatches";
import type { WatchFace } from "../../Model/Collection/WatchFace";
import { getTagKey } from "../../Model/Format/title";
import { formatWatchCount } from "../../Model/formatText";
import { MissingWidgetFilter } from "./MissingWidgetFilter";

interface FilterBarProps {
  faces: WatchFace[];
  filter: WatchFilter;
  onChange(filter: WatchFilter): void;
}

export function FilterBar({ faces, filter, onChange }: FilterBarProps): ReactElement {
  const { palette } = useAppTheme();
  const selectedKey = filter.tag === null ? null : getTagKey(filter.tag);
  return (
    <View>
      <Searchbar
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        placeholder={`Search ${formatWatchCount(faces.length)}`}
        accessibilityLabel="Search watches"
        searchAccessibilityLabel="Search"
        clearAccessibilityLabel="Clear search"
        autoCorrect={false}
        style={[styles.search, { backgroundColor: palette.card, borderColor: palette.cardOutline }]}
        inputStyle={styles.searchInput}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          label="All"
          isSelected={filter.tag === null && filter.missingWidget === null}
          onPress={() => onChange({ ...filter, tag: null, missingWidget: null })}
        />
        <MissingWidgetFilter
          faces={faces}
          value={filter.missingWidget}
          onChange={(missingWidget) => onChange({ ...filter, missingWidget })}
        />
        {countTags(faces).map(({ tag, watchCount }) => {
          const isSelected = getTagKey(tag) === selectedKey;
          return (
            <FilterChip
              key={tag}
              label={`${tag} ${watchCount}`}
              accessibilityLabel={`Tag ${tag}, ${formatWatchCount(watchCount)}`}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, tag: isSelected ? null : tag })}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_PADDING, marginTop: PAGE_PADDING, borderWidth: 1 },
  searchInput: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
  chips: { gap: 8, paddingHorizontal: PAGE_PADDING },
});
