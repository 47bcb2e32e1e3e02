<resources>
    <color name="bootsplash_background">#FFFFFF</color>
    <color name="launcher_background">#FFFFFF</color>
    <color name="primary">#0B7285</color>
    <color name="window_background">#F4F5F7</color>
</resources>
