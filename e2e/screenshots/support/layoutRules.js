// A script for the page. It adds rules for what axe-core does not check: target size and clipped text.
const MIN_TARGET_SIZE = 48;
const TOLERANCE = 1.5;
const MIN_SCROLL_AREA_FRACTION = 0.2;
// A longer word may break, since no layout of a row has room for it.
const MAX_WORD_WIDTH_FRACTION = 0.55;

const TARGET_SELECTOR =
  'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

function isShown(element) {
  return !element.closest('[aria-hidden=true]') && element.checkVisibility();
}

function describeElement(element) {
  return JSON.stringify(
    (element.ariaLabel ?? element.textContent).slice(0, 60),
  );
}

function listTextNodes(root) {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes = [];
  while (walker.nextNode()) {
    nodes.push(walker.currentNode);
  }
  return nodes.filter(node => node.data.trim() && isShown(node.parentElement));
}

function createRange(node, startIndex = 0, endIndex = node.length) {
  const range = new Range();
  range.setStart(node, startIndex);
  range.setEnd(node, endIndex);
  return range;
}

function findSmallTarget(element) {
  const {width, height} = element.getBoundingClientRect();
  return (
    Math.round(Math.min(width, height)) < MIN_TARGET_SIZE &&
    `target-size: ${describeElement(element)} is ${Math.round(width)} × ${Math.round(height)}`
  );
}

/** Whether `element` extends beyond an ancestor that clips it or has a background, along an axis that does not scroll. */
function isOverflowing(element, [overflow, start, end]) {
  const bounds = element.getBoundingClientRect();
  for (let box = element.parentElement; box; box = box.parentElement) {
    const style = getComputedStyle(box);
    if (['auto', 'scroll'].includes(style[overflow])) {
      return false;
    }
    const limits = box.getBoundingClientRect();
    const isBoundary =
      style[overflow] !== 'visible' ||
      style.backgroundColor !== 'rgba(0, 0, 0, 0)';
    const excess = Math.max(
      limits[start] - bounds[start],
      bounds[end] - limits[end],
    );
    if (isBoundary && excess > TOLERANCE) {
      return true;
    }
  }
  return false;
}

function findBrokenWord(node) {
  return [...node.data.matchAll(/[\p{L}\d][\p{L}\d:,.@]+/gu)].find(match => {
    const lines = [
      ...createRange(
        node,
        match.index,
        match.index + match[0].length,
      ).getClientRects(),
    ].filter(line => line.width > 0);
    const width = lines.reduce((sum, line) => sum + line.width, 0);
    return lines.length > 1 && width < innerWidth * MAX_WORD_WIDTH_FRACTION;
  })?.[0];
}

function findTextViolation(node) {
  // react-native-web gives the outermost Text, and no View, a dir attribute.
  const text = node.parentElement.closest('[dir=auto]');
  const description = describeElement(node.parentElement);
  if (!text) {
    return `outside-text: ${JSON.stringify(node.data)} in ${description}`;
  }
  if (
    isOverflowing(text, ['overflowX', 'left', 'right']) ||
    isOverflowing(text, ['overflowY', 'top', 'bottom'])
  ) {
    return `clipped-text: ${description}`;
  }
  const isTruncated =
    getComputedStyle(text).textOverflow === 'ellipsis' &&
    (text.scrollWidth > text.clientWidth ||
      text.scrollHeight - text.clientHeight >
        parseFloat(getComputedStyle(text).fontSize));
  if (isTruncated) {
    // What users have written may end in an ellipsis. Figures and the app's own texts may not.
    const isUserText =
      /\p{L}/u.test(text.textContent) && !window.appTexts.has(text.textContent);
    return !isUserText && `truncated-text: ${description}`;
  }
  const brokenWord = findBrokenWord(node);
  return brokenWord && `broken-word: "${brokenWord}" in ${description}`;
}

function findSmallScrollArea(element) {
  return (
    element.clientHeight < innerHeight * MIN_SCROLL_AREA_FRACTION &&
    element.scrollHeight > element.clientHeight + TOLERANCE &&
    getComputedStyle(element).overflowY === 'auto' &&
    isShown(element) &&
    `scroll-area: ${describeElement(element)} is ${element.clientHeight} high`
  );
}

window.listLayoutViolations = root =>
  [
    ...[...root.querySelectorAll(TARGET_SELECTOR)]
      .filter(isShown)
      .map(findSmallTarget),
    ...listTextNodes(root).map(findTextViolation),
    ...[...root.querySelectorAll('div')].map(findSmallScrollArea),
  ].filter(Boolean);
