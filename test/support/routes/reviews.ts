import { on } from '../request-call';

export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /categories
  ok  ok  ok  ok  ok  ok  ok   GET /categories/:id
  403 403 403 403 403 403 ok   POST /categories
  403 403 403 403 403 403 ok   PATCH /categories/:id
  403 403 403 403 403 403 ok   GET /review-rules
  403 403 403 403 403 403 ok   GET /review-rules/:id
  403 403 403 403 403 403 ok   POST /review-rules
  403 403 403 403 403 403 ok   PATCH /review-rules/:id
  403 403 403 403 403 403 ok   DELETE /review-rules/:id
  ok  ok  ok  ok  ok  ok  ok   GET /approval-preview
  404 404 403 403 403 ok  403  POST /requests/:id/reviews
  404 404 ok  ok  403 404 403  POST /requests/:id/category
`;

export function goodCalls({ admin, buyer, finance, preApproved }) {
  let serial = 0;
  const category = () => ({ name: `Category ${++serial}` });
  const newCategory = () => admin.categories.create(category());
  const rule = async () => ({
    name: 'Software',
    reviewerIds: [finance.id],
    categoryId: (await newCategory()).id,
    costCentre: 'WS',
    above: '500',
  });
  const newRule = async () => admin.reviewRules.create(await rule());
  const underReview = async () => preApproved({ request: { categoryId: (await newRule()).categoryId } });

  return {
    'GET /categories/:id': async () => ({ params: await newCategory() }),
    'POST /categories': () => ({ body: category() }),
    'PATCH /categories/:id': async () => ({ params: await newCategory(), body: category() }),
    'GET /review-rules/:id': async () => ({ params: await newRule() }),
    'POST /review-rules': async () => ({ body: await rule() }),
    'PATCH /review-rules/:id': async () => ({ params: await newRule(), body: await rule() }),
    'DELETE /review-rules/:id': async () => ({ params: await newRule() }),
    'POST /requests/:id/reviews': on(underReview, finance, () => ({ outcome: 'approved' })),
    'POST /requests/:id/category': async () => {
      const { id: categoryId } = await newCategory();
      return on(preApproved, buyer, () => ({ categoryId }))();
    },
  };
}
