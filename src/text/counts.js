/** "1 member" or "1,200 members". */
export const formatCount = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
