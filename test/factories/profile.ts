import type { Profile } from '@/store/api/generated';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    phone: '+12025550101',
    email: null,
    displayName: 'Sam Rivera',
    kycStatus: 'verified',
    kycReason: null,
    createdAt: '2027-01-01T12:00:00Z',
    ...fields,
  };
}
