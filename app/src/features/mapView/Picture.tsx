import { memo } from 'react';
import { Image } from 'react-native';
import { type PictureName, PICTURES, pictureSide } from './pictures';

export const Picture = memo(function Picture({ name, onLoad }: { name: PictureName; onLoad?: () => void }) {
  const side = pictureSide(name);
  return (
    <Image aria-hidden source={PICTURES[name]} style={{ width: side, height: side }} fadeDuration={0} onLoad={onLoad} />
  );
});
