export default {
  input: './server/api/openapi.yaml',
  output: { path: 'src/types/generated', entryFile: false },
  parser: { transforms: { readWrite: false } },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/schemas', type: 'form' },
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
};
