import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForm } from '@/domain/serverAddress';

function read(address, allowPlainHttp = false) {
  const { data, error } = serverForm(allowPlainHttp).safeParse({ address });
  return data?.address ?? error.issues[0].message;
}

test.each([
  ' Jobs.Example.com ',
  'HTTPS://jobs.example.com:443/app/jobs/7?x=1',
  'https://yourfirm.com@jobs.example.com',
  'processserverjob://auth?server=https%3A%2F%2Fjobs.example.com',
])('%j names one server', (typed) => expect(read(typed)).toBe('https://jobs.example.com'));

test.each(['not an address', 'ftp://jobs.example.com', 'javascript:alert(1)', 'processserverjob://auth?server=%'])(
  '%j is not a server',
  (typed) => expect(read(typed, true)).toMatch(/^Enter an address/),
);

test('plain HTTP is for development only', () => {
  expect(read('http://192.0.2.5:4000')).toMatch(/^Plain HTTP/);
  expect(read('http://192.0.2.5:4000', true)).toBe('http://192.0.2.5:4000');
});

test('anything gives either a message or an HTTPS origin that reads as itself', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.domain()), (typed) => {
    const { data, error } = serverForm(false).safeParse({ address: typed });
    if (error) return void expect(error.issues[0].message).toMatch(/^(Enter an|Plain HTTP|Server address)/);
    expect(new URL(data.address)).toMatchObject({ protocol: 'https:', origin: read(data.address) });
  });
  fc.assert(property, { seed: 4 });
});
