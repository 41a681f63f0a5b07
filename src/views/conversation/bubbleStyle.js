import {RADII} from '../../assets/spacing';

/**
 * Returns the corner radii of a bubble, or of content `inset` points inside it.
 * The corners on the sender's side are small at the tail and towards the group's previous bubble.
 */
export const getBubbleCorners = ({isOutgoing, continuesGroup, inset = 0}) => {
  const [senderSide, otherSide] = isOutgoing
    ? ['End', 'Start']
    : ['Start', 'End'];
  const topRadius = continuesGroup ? RADII.bubbleTail : RADII.bubble;
  return {
    [`borderTop${otherSide}Radius`]: RADII.bubble - inset,
    [`borderBottom${otherSide}Radius`]: RADII.bubble - inset,
    [`borderTop${senderSide}Radius`]: topRadius - inset,
    [`borderBottom${senderSide}Radius`]: RADII.bubbleTail - inset,
  };
};

/** The secondary text colour that is legible on the message's bubble. */
export const getDetailColor = (message, transfer) => {
  if (transfer?.isError) {
    return 'error';
  }
  return message.isOutgoing ? 'outgoingTextSecondary' : 'textSecondary';
};
