<resources>
    <color name="accent">#0761E0</color>
    <color name="background">#FCFCFC</color>
</resources>
