import type { Page } from "@playwright/test";

/**
 * What is wrong with the layout of the open dialog, or else of the screen, in words: text that is
 * cut, shortened or broken inside a word, a target under 44 points, a dialog's button out of view.
 * Only `quoted` texts, the user's own, may end in an ellipsis.
 */
export const layoutFaults = (page: Page, quoted: RegExp) =>
  page.evaluate((quoted) => {
    const TARGET = 44;
    /** For rounding, in points. */
    const SLACK = 1;
    const CONTROLS =
      "input,textarea,[role=button],[role=tab],[role=radio],[role=checkbox],[role=switch],[role=slider]";

    const faults = new Set<string>();
    const root = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
    // A tab that is not in front stays laid out, under the one that is.
    const isShown = (element: Element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest("[aria-hidden=true]:has([role=heading]),[inert]");

    function rangeOf(node: Text, start: number, end: number) {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return range;
    }

    /** Whether a parent hides part of the box, with no way to scroll to it. */
    function isCut(box: DOMRect, from: Element) {
      let scrolls = false;
      for (let parent: Element | null = from; parent; parent = parent.parentElement) {
        const style = getComputedStyle(parent);
        const frame = parent.getBoundingClientRect();
        const holds = style.overflowX !== "visible" || parent.matches(CONTROLS);
        scrolls ||= /auto|scroll/.test(style.overflowY);
        if (!holds) continue;
        if (box.left < frame.left - SLACK || box.right > frame.right + SLACK) return true;
        // A glyph's box is taller than its ink, and may be taller than its line.
        const spare = SLACK + parseFloat(getComputedStyle(from).fontSize) / 8;
        if (!scrolls && (box.top < frame.top - spare || box.bottom > frame.bottom + spare)) {
          return true;
        }
        if (style.position === "fixed") break;
      }
      return false;
    }

    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement!;
      const text = node.data.trim().slice(0, 40);
      if (!/\w/.test(text) || element.matches("textarea") || !isShown(element)) continue;
      const { textOverflow, webkitLineClamp } = getComputedStyle(element);
      const shortens = textOverflow === "ellipsis" || webkitLineClamp !== "none";
      if (shortens && quoted.test(element.textContent)) continue;
      // Word by word, since the space at the end of a line may hang outside the text's box.
      for (const { 0: word, index } of node.data.matchAll(/[^\s\-–—/]+/g)) {
        const range = rangeOf(node, index, index + word.length);
        if (isCut(range.getBoundingClientRect(), element)) faults.add(`"${text}" is cut`);
        const inAddress = /\/\S*$/.test(node.data.slice(0, index));
        if (range.getClientRects().length > 1 && !inAddress) faults.add(`"${word}" is broken`);
      }
    }

    for (const control of [...root.querySelectorAll<HTMLElement>(CONTROLS)].filter(isShown)) {
      const name = control.ariaLabel ?? control.dataset.testid;
      const { offsetWidth: width, offsetHeight: height } = control;
      if (Math.min(width, height) < TARGET) faults.add(`${name} is ${width} by ${height}`);
      const box = control.getBoundingClientRect();
      if (isCut(box, control)) faults.add(`${name} is cut`);
      if (control.closest("[data-testid=dialog-buttons]") && box.bottom > innerHeight) {
        faults.add(`${name} is below the fold`);
      }
    }
    return [...faults];
  }, quoted);
