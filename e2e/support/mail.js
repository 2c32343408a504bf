import {expect} from './fixtures';

/** Waits for mail to `email`, and returns the code in the latest message. */
export async function receiveCode({previewUrl}, email) {
  const findMessage = async () => {
    const response = await fetch(`${previewUrl}/mail.json`);
    return (await response.json()).findLast(message => message.to === email);
  };
  await expect.poll(findMessage).toBeDefined();
  return (await findMessage()).text.match(/\d{4} \d{4}/)[0];
}

/** Fills in and submits the screen that takes a mailed code. */
export async function submitCode(phone, {email, code, password}) {
  const {t} = phone;
  await phone.fillField(t('auth.email'), email);
  await phone.fillField(t('auth.code'), code);
  await phone.fillField(t('auth.newPassword'), password);
  await phone.tapButton(t('auth.saveAndSignIn'));
}
