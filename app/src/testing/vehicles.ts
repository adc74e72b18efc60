import type { Vehicle } from '@bjnav/core/api';

export const HEBEI_CAR: Vehicle = {
  id: '5d0f8a52-3c1e-4b7a-9d44-0a6f1c2e7b90',
  ownerId: null,
  plate: '冀A12346',
  plateType: 'smallBlue',
  energy: 'fuel',
  nonlocal: true,
  truck: false,
  createdAt: '2027-01-06T02:00:00.000Z',
};
