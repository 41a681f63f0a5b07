import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {MAX_POST_IMAGES} from '../../limits';
import {discardMedia} from '../../redux/mediaThunks';
import {POST_IMAGE_OPTIONS} from '../../services/feed/posts';
import {useFeedback} from '../hooks/useFeedback';
import {useMediaPicker} from '../media/useMediaPicker';

/** The composer's images and their picker. Every picked file is removed when the composer closes. */
export const useDraftImages = () => {
  const dispatch = useDispatch();
  const {showToast} = useFeedback();
  const [images, setImages] = useState([]);
  const pickedImages = useRef([]);

  const picker = useMediaPicker(items => {
    pickedImages.current.push(...items);
    setImages(current => [...current, ...items].slice(0, MAX_POST_IMAGES));
    // Older Android pickers ignore `maxCount`.
    if (images.length + items.length > MAX_POST_IMAGES) {
      showToast(`A post can have up to ${MAX_POST_IMAGES} photos.`);
    }
  }, POST_IMAGE_OPTIONS);

  useEffect(
    () => () => {
      dispatch(discardMedia(pickedImages.current));
    },
    [dispatch],
  );

  return {
    images,
    picker,
    removeImage: image => setImages(images.filter(other => other !== image)),
  };
};
