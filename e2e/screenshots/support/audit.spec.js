import {expect, test} from '@playwright/test';
import {Phone} from '../../support/Phone';
import {listViolations} from './audit';

const FAULTY_MARKUP = {
  'aria-command-name': '<div role="button" style="height: 48px"></div>',
  'color-contrast': '<div dir="auto" style="color: #999">Faint text</div>',
  'target-size':
    '<div role="button" aria-label="Save" style="height: 44px"></div>',
  'outside-text': '<div>0</div>',
  'clipped-text':
    '<div style="overflow: hidden; height: 8px"><div dir="auto">Save</div></div>',
  'truncated-text':
    '<div dir="auto" style="overflow: hidden; text-overflow: ellipsis; width: 20px">Save</div>',
  'broken-word':
    '<div dir="auto" style="overflow-wrap: anywhere; width: 20px">Save</div>',
  'scroll-area':
    '<div style="overflow: auto; height: 50px"><div style="height: 500px"></div></div>',
};

for (const [rule, markup] of Object.entries(FAULTY_MARKUP)) {
  test(`the audit reports ${rule}`, async ({page}) => {
    await page.setContent(`<div id="root">${markup}</div>`);

    const violations = await listViolations(new Phone(page, 'en'), {});

    expect(violations).toEqual([expect.stringMatching(`^${rule}: `)]);
  });
}
