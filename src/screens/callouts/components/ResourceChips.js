import { Chip, ChipRow } from '../../../components';

/** One row of named crews and templates; see resources.js. */
export function ResourceChips({ resources, selectedId, onSelect }) {
  return (
    <ChipRow>
      {resources.map((resource) => (
        <Chip
          key={resource.id}
          role="radio"
          icon={resource.crewId ? 'people' : undefined}
          label={resource.name}
          isSelected={resource.id === selectedId}
          onPress={() => onSelect(resource)}
        />
      ))}
    </ChipRow>
  );
}
