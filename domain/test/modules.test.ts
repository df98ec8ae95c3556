import { moduleRequestFormSchema } from '../src';

function isValidContact(contactInfo) {
  return moduleRequestFormSchema.safeParse({ moduleIds: ['billing'], contactInfo }).success;
}

it.each(['', 'dispatch@example.com', '+1 (555) 010-0199', '555.010.0199 ext. 12'])(
  'accepts the contact %j',
  text => {
    expect(isValidContact(text)).toBe(true);
  },
);

it.each(['dispatch@', '555', 'call me'])('refuses the contact %j', text => {
  expect(isValidContact(text)).toBe(false);
});
