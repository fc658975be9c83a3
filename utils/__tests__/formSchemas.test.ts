import { emailFormSchema, nameFormSchema } from "../formSchemas"

test.each([
  " Ada@Example.COM ",
  "\u200eada@example.com\u200f",
  "ａｄａ＠example．com",
])("normalizes the email %j", (email) => {
  expect(emailFormSchema.validateSync({ email }).email).toBe("ada@example.com")
})

test.each(["", "ada", "ada@example", "a da@example.com", "a@b@example.com"])(
  "rejects the email %j",
  (email) => {
    expect(emailFormSchema.isValidSync({ email })).toBe(false)
  },
)

test("rejects an email of more than 254 characters", () => {
  const createForm = (length) => ({
    email: "@example.com".padStart(length, "a"),
  })
  expect(emailFormSchema.isValidSync(createForm(254))).toBe(true)
  expect(emailFormSchema.isValidSync(createForm(255))).toBe(false)
})

test("collapses the whitespace of a name", () => {
  const { name } = nameFormSchema.validateSync({ name: " Living \n room " })
  expect(name).toBe("Living room")
})

test("counts a name's length in code points", () => {
  expect(nameFormSchema.isValidSync({ name: "🐶".repeat(30) })).toBe(true)
})

test.each(["", "   ", "a".repeat(31)])("rejects the name %j", (name) => {
  expect(nameFormSchema.isValidSync({ name })).toBe(false)
})
