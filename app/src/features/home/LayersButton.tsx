import { pointKindSchema } from '@bjnav/core/api';
import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { RoundButton, Rows, Sheet, ToggleRow } from '@/components/ui';
import { POINT_ICONS } from '@/features/points/pointWords';
import { selectSettings, settingsChanged } from '@/features/settings/settingsSlice';
import { useStrings } from '@/i18n';
import { strings } from './strings';

export function LayersButton(): ReactElement {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const { layers } = useAppSelector(selectSettings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton testID="map-layers" icon="layers-outline" label={t.layers} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t.layers} onClose={() => setOpen(false)}>
        <Rows>
          {pointKindSchema.options.map((kind) => (
            <ToggleRow
              key={kind}
              testID={`layer-${kind}`}
              icon={POINT_ICONS[kind]}
              title={t.layerNames[kind]}
              subtitle={t.layerHints[kind]}
              value={layers[kind]}
              onChange={(on) => dispatch(settingsChanged({ layers: { ...layers, [kind]: on } }))}
            />
          ))}
        </Rows>
      </Sheet>
    </>
  );
}
