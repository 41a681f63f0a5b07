import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

/** Dispatches `createThunk(id)` for each truthy `id`. Returns `{value}` or `{error}`, and `{}` until then. */
export const useThunkResult = (createThunk, id) => {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    if (id) {
      dispatch(createThunk(id))?.then(
        value => isCurrent && setResult({id, value}),
        error => isCurrent && setResult({id, error}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createThunk, id]);

  return result.id === id ? result : {};
};
