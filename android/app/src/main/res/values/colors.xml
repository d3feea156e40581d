<resources>
    <color name="accent">#C0C1FF</color>
    <color name="dialog_background">#292931</color>
    <color name="logo_background">#22237C</color>
    <color name="logo_horizon">#E9B9D3</color>
</resources>
