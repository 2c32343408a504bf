import {createTestPhone} from '@dev/testing/createTestPhone';
import {sendInvitations} from './users';

test('invitations are sent in batches, and the failures of all are returned', async () => {
  const phone = await createTestPhone();
  const userIds = Array.from({length: 21}, (_, index) => `user-${index}`);
  phone.fetch = async request =>
    Response.json({failedUserIds: (await request.json()).userIds.slice(-1)});

  const failedUserIds = await sendInvitations(userIds)(
    jest.fn(),
    undefined,
    phone,
  );

  expect(failedUserIds).toEqual(['user-9', 'user-19', 'user-20']);
});
