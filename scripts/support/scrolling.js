// Longer than the 50 ms between the render batches of a virtualized list.
const IDLE_DURATION = 70;

/** Resolves once the document has stopped changing and scrolling. */
const waitForIdle = page =>
  page.evaluate(async idleDuration => {
    let hasChanged;
    const recordChange = () => {
      hasChanged = true;
    };
    const observer = new MutationObserver(recordChange);
    document.addEventListener('scroll', recordChange, true);
    observer.observe(document.body, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    do {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve, idleDuration));
    } while (hasChanged);
    observer.disconnect();
    document.removeEventListener('scroll', recordChange, true);
  }, IDLE_DURATION);

/**
 * Scrolls the scroll view of the top sheet, dialog or screen to `offset`, if
 * given, and resolves with its `{offset, maxOffset}`.
 */
const updateScrollView = (page, offset) =>
  page.evaluate(targetOffset => {
    const scope =
      [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const scrollView = [...scope.querySelectorAll('div')].findLast(
      element =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"]'),
    );
    if (!scrollView) {
      return {offset: 0, maxOffset: 0};
    }
    if (targetOffset !== undefined) {
      scrollView.scrollTop = targetOffset;
    }
    return {
      offset: Math.round(scrollView.scrollTop),
      maxOffset: scrollView.scrollHeight - scrollView.clientHeight,
    };
  }, offset);

const getScrollPosition = page => updateScrollView(page);

const setScrollOffset = offset => async page => {
  await updateScrollView(page, offset);
  await waitForIdle(page);
};

/** Repeats, because a virtualized list grows as it renders more rows. */
const scrollToEnd = async page => {
  let position = await getScrollPosition(page);
  while (position.maxOffset - position.offset > 1) {
    await setScrollOffset(position.maxOffset)(page);
    position = await getScrollPosition(page);
  }
};

module.exports = {getScrollPosition, setScrollOffset, scrollToEnd, waitForIdle};
