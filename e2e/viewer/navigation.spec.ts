import {searchMessages} from '../support/inbox';
import {getButton, getField, getMessageRow} from '../support/locators';
import {openTab} from '../support/navigation';
import {pairBrowser} from '../support/pairPage';
import {createNumberedTexts} from '../support/sampleMessages';
import {expect, PHONE_VIEWPORT, test} from './fixtures';

test('a desktop window shows the list beside the message', async ({viewer}) => {
  await getMessageRow(viewer, 'Fav movie?').click();

  await expect(viewer.getByText('Anonymous')).toBeInViewport();
  await expect(getMessageRow(viewer, 'Fav movie?')).toBeInViewport();
});

test('the sidebar counts unread messages while another tab is open', async ({
  viewer,
}) => {
  await openTab(viewer, 'Prompts');

  await expect(
    viewer.getByRole('tab', {name: 'Inbox, 1 unread'}),
  ).toBeVisible();
});

test('on a phone the message replaces the list until Back', async ({
  viewer,
}) => {
  await viewer.setViewportSize(PHONE_VIEWPORT);
  await getMessageRow(viewer, 'Fav movie?').click();
  await expect(getMessageRow(viewer, 'Fav movie?')).toBeHidden();

  await viewer.goBack();

  await expect(getMessageRow(viewer, 'Fav movie?')).toBeInViewport();
});

test('Back returns to the same position in the list', async ({
  owner,
  page,
  server,
}) => {
  await server.sendMessages(owner.handle, createNumberedTexts('Question', 12));
  await page.setViewportSize(PHONE_VIEWPORT);
  await pairBrowser(page, owner);
  await getMessageRow(page, 'Question 12').hover();
  await page.mouse.wheel(0, 2000);
  await getMessageRow(page, 'Question 1').click();
  await getButton(page, 'Make sticker').click();
  await getButton(page, 'Save PNG').waitFor();

  await page.goBack();
  await page.goBack();

  await expect(getMessageRow(page, 'Question 1')).toBeInViewport();
});

test('a reload keeps the session, the tab and the open message', async ({
  viewer,
}) => {
  await openTab(viewer, 'Unanswered');
  await getMessageRow(viewer, 'Fav movie?').click();

  await viewer.reload();

  await expect(
    viewer.getByRole('tab', {name: 'Unanswered', selected: true}),
  ).toBeVisible();
  await expect(viewer.getByText('Anonymous')).toBeVisible();
});

test('a reload keeps the search', async ({viewer}) => {
  await searchMessages(viewer, 'movie');

  await viewer.reload();

  await expect(viewer.getByRole('searchbox')).toHaveValue('movie');
});

test('Back works after a reload of the studio', async ({viewer}) => {
  await getMessageRow(viewer, 'Fav movie?').click();
  await getButton(viewer, 'Make sticker').click();
  await viewer.reload();
  await expect(
    viewer.getByRole('img', {name: 'Aurora: Fav movie?'}),
  ).toBeVisible();

  await viewer.goBack();

  await expect(viewer.getByText('Anonymous', {exact: true})).toBeVisible();
  await expect(viewer).toHaveTitle('Inbox · Sotto');
});

test('the studio keeps its design and typed text while another tab is open', async ({
  viewer,
}) => {
  await openTab(viewer, 'Studio');
  await viewer.getByRole('radio', {name: 'Surf'}).click();
  await getButton(viewer, 'Type your own text').click();
  await getField(viewer, 'Sticker text').fill('Ask away');

  await openTab(viewer, 'Inbox');
  await getMessageRow(viewer, 'Fav movie?').click();
  await openTab(viewer, 'Studio');

  await expect(
    viewer.getByRole('img', {name: 'Surf: Ask away'}),
  ).toBeInViewport();
});

test('Back closes the studio together with its open sheet', async ({
  viewer,
}) => {
  await openTab(viewer, 'Studio');
  await getButton(viewer, 'Sticker text: My link').click();
  await viewer.getByRole('dialog').waitFor();

  await viewer.goBack();

  await expect(viewer.getByRole('dialog')).toHaveCount(0);
});
