import {TRANSLATION_BUNDLES} from '@translations/bundles';

const IDLE_MS = 80;
const IDLE_TIMEOUT_MS = 3000;

// The rules that also apply to a phone. The others concern documents and keyboards.
const AXE_RULES = [
  'aria-allowed-attr',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'aria-valid-attr-value',
  'button-name',
  'color-contrast',
  'empty-heading',
  'label',
  'nested-interactive',
  'role-img-alt',
];

function listTexts(texts) {
  return typeof texts === 'string'
    ? [texts]
    : Object.values(texts).flatMap(listTexts);
}

async function injectRules({page, language}) {
  if (await page.evaluate(() => 'axe' in window)) {
    return;
  }
  await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  await page.addScriptTag({
    path: require.resolve('./layoutRules'),
    type: 'module',
  });
  await page.evaluate(
    json => {
      window.appTexts = new Set(JSON.parse(json));
    },
    JSON.stringify(
      listTexts(TRANSLATION_BUNDLES.map(bundle => bundle[language])),
    ),
  );
  await page.waitForFunction(() => 'listLayoutViolations' in window);
}

/** Resolves when no skeleton shows and the page has stopped changing, or after a timeout. */
export function waitUntilIdle({page, t}) {
  return page.evaluate(
    async ({idleMs, timeoutMs, skeletonSelector}) => {
      const deadline = performance.now() + timeoutMs;
      let isChanging = true;
      const observer = new MutationObserver(() => (isChanging = true));
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      while (isChanging && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        isChanging = [...document.querySelectorAll(skeletonSelector)].some(
          skeleton => skeleton.checkVisibility(),
        );
        await new Promise(resolve => setTimeout(resolve, idleMs));
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    {
      idleMs: IDLE_MS,
      timeoutMs: IDLE_TIMEOUT_MS,
      skeletonSelector: `[aria-label="${t('common.loading')}"]`,
    },
  );
}

function runRules({page}, isContrastOnly) {
  return page.evaluate(
    async ({ruleIds, checksLayout}) => {
      const root = [...document.querySelectorAll('#root, [aria-modal]')].at(-1);
      const {violations} = await window.axe.run(
        {include: [root], exclude: ['[aria-hidden=true]']},
        {
          runOnly: ruleIds,
          resultTypes: ['violations'],
          selectors: false,
          elementRef: true,
          iframes: false,
          preload: false,
        },
      );
      return [
        ...violations.flatMap(({id, nodes}) =>
          nodes.map(
            ({element, html, failureSummary}) =>
              `${id}: ${element.textContent || html}: ${failureSummary}`,
          ),
        ),
        ...(checksLayout ? window.listLayoutViolations(root) : []),
      ];
    },
    {
      ruleIds: isContrastOnly ? ['color-contrast'] : AXE_RULES,
      checksLayout: !isContrastOnly,
    },
  );
}

/** Returns a description of each accessibility or layout rule that the top screen or sheet breaks. */
export async function listViolations(phone, {isContrastOnly}) {
  await injectRules(phone);
  if ((await runRules(phone, isContrastOnly)).length === 0) {
    return [];
  }
  // The first run can have seen a pressed button or a sliding sheet.
  await waitUntilIdle(phone);
  return runRules(phone, isContrastOnly);
}
