import {
  applyPostChange,
  applyReaction,
  draftSchema,
} from '../../../src/services/feed/posts';

describe('draftSchema', () => {
  const parseDraft = (text, imageCount = 0) =>
    draftSchema.safeParse({
      visibility: 'public',
      text,
      images: Array(imageCount).fill({path: '/photo'}),
    });

  test.each([
    ['2,000 emoji', '👨‍👩‍👧‍👦'.repeat(2000), 0],
    ['4 images without text', '', 4],
  ])('accepts %s', (description, text, imageCount) => {
    expect(parseDraft(text, imageCount).success).toBe(true);
  });

  test.each([
    ['2,001 characters', 'a'.repeat(2001), 0],
    ['5 images', 'hello', 5],
    ['only whitespace', ' \n', 0],
  ])('refuses %s', (description, text, imageCount) => {
    expect(parseDraft(text, imageCount).success).toBe(false);
  });

  test('removes pasted characters that the server cannot store', () => {
    expect(parseDraft(' a\0b\ud83d 👍\n').data.text).toBe('ab 👍');
  });
});

describe('applyReaction', () => {
  const post = {reactionCounts: {'👍': 1, '😂': 2}, ownReaction: '👍'};

  test("replaces the user's reaction", () => {
    expect(applyReaction(post, '😂')).toEqual({
      reactionCounts: {'😂': 3},
      ownReaction: '😂',
    });
  });

  test('removes the reaction for null', () => {
    expect(applyReaction(post, null)).toEqual({
      reactionCounts: {'😂': 2},
      ownReaction: null,
    });
  });
});

describe('applyPostChange', () => {
  const filter = {visibility: 'public'};
  const olderPost = {id: 'older', authorId: 'alice', createdAt: 1, ...filter};
  const post = {...olderPost, id: 'newer', createdAt: 2};

  test('adds a post to the first page only', () => {
    expect(
      applyPostChange([[olderPost], []], filter, {type: 'added', post}),
    ).toEqual([[post, olderPost], []]);
  });

  test('adds no second copy of a post that a page already has', () => {
    expect(applyPostChange([[post]], filter, {type: 'added', post})).toEqual([
      [post],
    ]);
  });

  test('adds no private post to the public list', () => {
    const change = {type: 'added', post: {...post, visibility: 'private'}};

    expect(applyPostChange([[]], filter, change)).toEqual([[]]);
  });
});
