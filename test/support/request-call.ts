/** A call by `as` on a request that `make` creates, and on the first of its `itemsOf`. */
export const on = (make, as, body, itemsOf) => async () => {
  const request = await make();
  return {
    as,
    params: { id: request.id, itemId: itemsOf?.(request)[0].id },
    body: body && { ...(typeof body === 'function' ? body(request) : body), version: request.version },
  };
};
