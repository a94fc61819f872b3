import type { DropDetail } from '@/store/api/generated';

import { buildPlace } from './places';
import { OTHER_USER_ID, USER_ID } from './profile';

export const DROP_ID = '00000000-0000-4000-8000-0000000000d1';

/** An unopened Drop from the signed-in user to Maya. */
export function buildSentDrop(fields: Partial<DropDetail> = {}): DropDetail {
  return {
    id: DROP_ID,
    role: 'sender',
    status: 'sent',
    revision: 1,
    senderId: USER_ID,
    senderName: 'Sam Rivera',
    recipientUserId: null,
    recipientName: 'Maya Rossi',
    recipientPhone: '+12025550142',
    recipientEmail: null,
    placeId: buildPlace().id,
    place: buildPlace(),
    amountCents: 4500,
    currency: 'USD',
    templateId: null,
    unreadReplyCount: 0,
    createdAt: '2027-03-01T12:00:00Z',
    updatedAt: '2027-03-01T12:00:00Z',
    deliverAt: null,
    deliverTimeZone: null,
    sentAt: '2027-03-01T12:00:00Z',
    openedAt: null,
    movedAt: null,
    redeemedAt: null,
    refundedAt: null,
    expiresAt: '2028-02-29T12:00:00Z',
    pages: [
      {
        id: 'page-1',
        paperColor: 'orange',
        blocks: [{ type: 'text', text: 'Happy birthday!', textStyle: 'headline' }],
      },
    ],
    media: [],
    redeemCode: null,
    redeemUrl: null,
    walletCreditCents: null,
    isDonationPaid: null,
    inviteStatus: 'sent',
    inviteUrl: `https://pinpost.example.com/d/${DROP_ID}`,
    ...fields,
  };
}

/** An opened Drop from Lena to the signed-in user. */
export function buildReceivedDrop(fields: Partial<DropDetail> = {}): DropDetail {
  return buildSentDrop({
    role: 'recipient',
    status: 'opened',
    senderId: OTHER_USER_ID,
    senderName: 'Lena Weber',
    recipientUserId: USER_ID,
    recipientName: null,
    recipientPhone: '+12025550101',
    openedAt: '2027-03-02T12:00:00Z',
    redeemCode: 'R4HD9WPC',
    inviteStatus: null,
    ...fields,
  });
}
