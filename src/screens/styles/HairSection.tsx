import { useState, type ReactElement } from 'react';

import { ChipGroup } from '../../components/ChipGroup';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHairGroup } from '../../store/styles/slice';
import { chooseHairGroup } from '../../store/styles/thunks';
import type { FaceShape } from '../../types/api';
import { reportError } from '../../utils/reportError';
import { getSuggestedStyles, type HairLength } from '../../utils/styleCatalogue';
import { StyleCarousel } from './StyleCarousel';

const GROUP_OPTIONS = [
  { value: 'straight', label: 'Straight' },
  { value: 'wavy', label: 'Wavy' },
  { value: 'curly', label: 'Curly' },
  { value: 'coily', label: 'Coily' },
  { value: 'covered', label: 'Covered' },
] as const;

const LENGTH_OPTIONS = [
  { value: 'any', label: 'Any length' },
  { value: 'short', label: 'Short' },
  { value: 'medium', label: 'Medium' },
  { value: 'long', label: 'Long' },
] as const;

export function HairSection({ shapes }: { shapes: FaceShape[] }): ReactElement {
  const dispatch = useAppDispatch();
  const group = useAppSelector(selectHairGroup);
  const [length, setLength] = useState<HairLength | 'any'>('any');
  const hasLengths = group !== 'covered';
  const items = getSuggestedStyles(shapes, group).filter(
    (item) => !hasLengths || length === 'any' || item.length === length,
  );
  return (
    <>
      <ChipGroup
        label="Your hair"
        options={GROUP_OPTIONS}
        value={group}
        onChange={(value) => dispatch(chooseHairGroup(value)).catch(reportError)}
      />
      {hasLengths && (
        <ChipGroup label="Length" options={LENGTH_OPTIONS} value={length} onChange={setLength} />
      )}
      <StyleCarousel label="Hair styles" items={items} />
    </>
  );
}
