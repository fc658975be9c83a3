// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
// Run one group with: npx tsx scripts/phone/<name>.check.ts
import "./native-syntax.check"
import "./autolinking.check"
import "./prebuild.check"
import "./glance.check"
import "./export.check"
