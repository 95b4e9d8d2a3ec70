<?xml version="1.0" encoding="utf-8"?>
<!-- An office server often has a certificate from the company's own authority, which the user installs. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
