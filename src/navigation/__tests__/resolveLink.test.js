import { SCREENS } from '../../constants/screens';
import { resolveLink } from '../resolveLink';

it('resolves an offer link to Offer detail', () => {
  expect(resolveLink('handline://offers/a1-b2')).toMatchObject({
    name: SCREENS.OFFER_DETAIL,
    params: { offerId: 'a1-b2' },
  });
});

it.each(['handline://unknown', 'https://example.com/offers/1', 'handline://offers/..%2Fme'])(
  'ignores %s',
  (url) => {
    expect(resolveLink(url)).toBeUndefined();
  },
);
