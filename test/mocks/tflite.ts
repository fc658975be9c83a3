export const loadTensorflowModel = jest.fn(async () => ({
  run: async () => [new Float32Array(3).buffer],
}))
