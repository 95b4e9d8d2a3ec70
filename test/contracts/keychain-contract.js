export function describeKeychainContract (createKeychain) {
  test('returns null for an unknown credentialRef', async () => {
    expect(await createKeychain().getSecret('unknown')).toBeNull()
  })

  test.each(['pä"ss 🔑', ''])('returns the stored secret %j', async (secret) => {
    const keychain = createKeychain()
    await keychain.setSecret('server', secret)
    expect(await keychain.getSecret('server')).toBe(secret)
  })

  test('removes only the named secret', async () => {
    const keychain = createKeychain()
    await keychain.setSecret('first', 'one')
    await keychain.setSecret('second', 'two')
    await keychain.removeSecret('first')
    expect([await keychain.getSecret('first'), await keychain.getSecret('second')]).toEqual([null, 'two'])
  })
}
