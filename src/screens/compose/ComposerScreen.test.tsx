import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlace } from '@test/factories/places';
import { advanceTime, fillField, pressByLabel } from '@test/renderApp';
import { buildPage, buildPages, renderComposer } from '@test/renderComposer';

async function pressUndo() {
  await fireEvent.press(await screen.findByText('Undo'));
}

async function choosePageOption(label: string) {
  await fireEvent.press(screen.getByText('Page options'));
  await pressByLabel(label);
}

describe('pages', () => {
  const pages = [buildPage('first', 'One'), buildPage('second', 'Two')];

  test('Duplicate inserts a copy after the page', async () => {
    const { getTexts } = await renderComposer({ pages });

    await choosePageOption('Duplicate page');

    expect(getTexts()).toEqual([['One'], ['One'], ['Two']]);
  });

  test('a moved page stays selected', async () => {
    const { getTexts } = await renderComposer({ pages });

    await choosePageOption('Move page later');

    expect(getTexts()).toEqual([['Two'], ['One']]);
    expect(screen.getByText('Page 2 of 2')).toBeVisible();
  });

  test('a paper colour applies to the selected page', async () => {
    const { getPages } = await renderComposer({ pages });

    await choosePageOption('green');

    expect(getPages().map((page) => page.paperColor)).toEqual(['green', 'orange']);
  });

  test('Undo restores a deleted page and keeps later edits', async () => {
    const { getTexts } = await renderComposer({ pages });
    await choosePageOption('Delete page');
    await pressByLabel('Add page');
    expect(getTexts()).toEqual([['Two'], []]);

    await pressUndo();

    expect(getTexts()).toEqual([['One'], ['Two'], []]);
  });

  test('an eleventh page is refused with the limit', async () => {
    const { getPages } = await renderComposer({ pages: buildPages(10) });

    await pressByLabel('Add page');

    expect(await screen.findByText(/holds up to 10 pages/)).toBeOnTheScreen();
    expect(getPages()).toHaveLength(10);
  });
});

describe('blocks', () => {
  const pages = [buildPage('first', 'One', 'Two', 'Three')];

  test('a button moves the selected block', async () => {
    const { getTexts } = await renderComposer({ pages });

    await pressByLabel('Three');
    await pressByLabel('Move up');

    expect(getTexts()).toEqual([['One', 'Three', 'Two']]);
  });

  test('Undo restores a removed block at its index', async () => {
    const { getTexts } = await renderComposer({ pages });
    await pressByLabel('Two');
    await pressByLabel('Remove');
    expect(getTexts()).toEqual([['One', 'Three']]);

    await pressUndo();

    expect(getTexts()).toEqual([['One', 'Two', 'Three']]);
  });

  test('a thirteenth block is refused before its editor opens', async () => {
    await renderComposer({ pages: [buildPage('first', ...'abcdefghijkl')] });

    await pressByLabel('Add text');

    expect(await screen.findByText(/holds up to 12 items/)).toBeOnTheScreen();
    expect(screen.queryByText('Your words')).toBeNull();
  });
});

describe('text', () => {
  async function typeNewText(text: string) {
    const app = await renderComposer();
    await pressByLabel('Add text');
    await fillField('Text', text);
    return app;
  }

  test('closing the sheet keeps the text', async () => {
    const { getTexts } = await typeNewText('Hello');

    await pressByLabel('Close');

    expect(getTexts()).toEqual([['Hello']]);
    expect(screen.getByText('Saved just now')).toBeVisible();
  });

  test('a pause saves the text and its style while the sheet is open', async () => {
    const { getPages } = await typeNewText('Hello');

    await fireEvent.press(screen.getByText('Handwriting'));
    await advanceTime(500);

    expect(getPages()[0].blocks).toMatchObject([{ text: 'Hello', textStyle: 'handwriting' }]);
  });

  test('1,000 emoji are within the limit', async () => {
    const { getTexts } = await typeNewText('🎂'.repeat(1000));
    expect(screen.getByText('1,000 / 1,000')).toBeVisible();

    await pressByLabel('Done');

    expect(getTexts()).toEqual([['🎂'.repeat(1000)]]);
  });

  test('over-limit text stays in the editor and out of the draft', async () => {
    const { getTexts } = await typeNewText('a'.repeat(1001));
    await advanceTime(500);

    await pressByLabel('Close');
    await pressByLabel('Keep it');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('a'.repeat(1001));
    expect(screen.getByLabelText('Done')).toBeDisabled();
    expect(getTexts()).toEqual([[]]);
  });

  test('clearing saved text removes its block', async () => {
    const { getTexts } = await typeNewText('Hello');
    await advanceTime(500);

    await fillField('Text', '');
    await pressByLabel('Done');

    expect(getTexts()).toEqual([[]]);
  });

  test('blank text adds no block', async () => {
    const { getTexts } = await typeNewText('  \n');

    await pressByLabel('Done');

    expect(getTexts()).toEqual([[]]);
  });
});

describe('templates', () => {
  async function chooseTemplate(pages) {
    const app = await renderComposer({ pages });
    await pressByLabel('Use template');
    await pressByLabel(/^Make a wish/);
    return app;
  }

  test('a template fills a blank card without a question', async () => {
    const { getTexts } = await chooseTemplate([buildPage('first')]);

    expect(getTexts()[0]).toContain('Happy birthday!');
  });

  test('a template can follow the existing pages', async () => {
    const { getTexts } = await chooseTemplate([buildPage('first', 'Mine')]);

    await pressByLabel('Add after my pages');

    expect(getTexts()[0]).toEqual(['Mine']);
    expect(getTexts()[1]).toContain('Happy birthday!');
  });

  test('a template replaces existing pages only on request', async () => {
    const { getTexts } = await chooseTemplate([buildPage('first', 'Mine')]);
    expect(getTexts()).toEqual([['Mine']]);

    await pressByLabel('Replace my pages');

    expect(getTexts().flat()).not.toContain('Mine');
  });

  test('a template cannot be added beyond the page limit', async () => {
    await chooseTemplate(buildPages(8));

    expect(screen.getByLabelText('Add after my pages')).toBeDisabled();
  });
});

describe('Preview', () => {
  const content = {
    recipient: { name: 'Maya', phone: '+12025550142', email: null },
    place: buildPlace(),
    amountCents: 2500,
    pages: [buildPage('first', 'Hello')],
  };

  test.each([
    ['opens Review for a complete draft', {}, 'Ready to send?'],
    ['opens the first incomplete step', { amountCents: null }, 'How much?'],
    ['explains that a blank card cannot be sent', { pages: [buildPage('first')] }, /still blank\./],
  ])('%s', async (_, changes, expectedText) => {
    await renderComposer({ ...content, ...changes });

    await pressByLabel('Preview');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
