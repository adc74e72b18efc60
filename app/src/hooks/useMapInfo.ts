import type { MapReply } from '@bjnav/core/api';
import { useAppSelector } from '@/app/hooks';
import { selectMapInfo } from '@/features/reference/referenceSlice';

export const useMapInfo = (): MapReply | null => useAppSelector(selectMapInfo);
